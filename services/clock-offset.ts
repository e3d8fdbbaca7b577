const TOLERANCE_MS = 1000;

/**
 * How far the server's clock is ahead of the tablet's, after a reply. The old offset stays while it explains the
 * reply, so that a slow network does not make the time jump about.
 */
export function offsetAfter(
  offset: number,
  { sentAt, serverTime, heardAt }: Record<'sentAt' | 'serverTime' | 'heardAt', number>,
) {
  const explained =
    serverTime > sentAt + offset - TOLERANCE_MS && serverTime < heardAt + offset + TOLERANCE_MS;
  return explained ? offset : Math.round(serverTime - (sentAt + heardAt) / 2);
}
