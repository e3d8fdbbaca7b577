import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useLook } from '@/contexts/look';
import { explain } from '@/contexts/toast';
import { Unreachable } from '@/services/http';
import type { Tone } from '@/theme/tokens';
import { Button } from './Button';
import { Column } from './Flow';
import { type IconName, IconSquare } from './Icon';
import { Text } from './Text';

/** Fills a place that has nothing to show, and says what to do next. */
export function EmptyNotice({
  icon,
  tone = 'blue',
  title,
  body,
  children,
}: PropsWithChildren<{ icon: IconName; tone?: Tone; title: string; body: string }>) {
  return (
    <Column grow center style={{ padding: 16 }}>
      <IconSquare name={icon} tone={tone} size={useLook().control * 1.6} />
      <Text kind="title" center>
        {title}
      </Text>
      <Column style={{ maxWidth: 640, width: '100%', marginTop: -8, marginBottom: 12 }}>
        <Text quiet center>
          {body}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const Waiting = () => (
  <Column grow center style={{ padding: 32 }}>
    <ActivityIndicator aria-label="Loading" size="large" color={useLook().colors.main} />
    <Text quiet>One moment…</Text>
  </Column>
);

export interface Source<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** What stands in for data that has not come: a wait, or the reason with a way to try again. */
export function Missing({ error: latest, refetch }: Omit<Source<unknown>, 'data'>) {
  // Each automatic retry clears the error for a moment, which would make the message blink.
  const [error, setError] = useState(latest);
  if (latest && latest !== error) setError(latest);
  if (!error) return <Waiting />;
  const reason =
    error instanceof Unreachable
      ? ({
          icon: 'cloud-offline-outline',
          tone: 'gold',
          title: 'Needs internet',
          body: 'This will appear as soon as the connection is back.',
        } as const)
      : ({
          icon: 'alert-circle-outline',
          tone: 'red',
          title: 'This didn’t load',
          body: explain(error),
        } as const);
  return (
    <EmptyNotice {...reason}>
      <Button look="soft" icon="refresh" label="Try again" onPress={refetch} />
    </EmptyNotice>
  );
}

export function Loaded<Data>({ from, children }: { from: Source<Data>; children(data: Data): ReactNode }) {
  return from.data === undefined ? (
    <Missing error={from.error} refetch={from.refetch} />
  ) : (
    children(from.data)
  );
}
