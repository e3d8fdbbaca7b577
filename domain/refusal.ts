export type FieldMessages = Record<string, string>;

/** A "no" whose message is fit to show. The rules throw it, the API sends it and the app throws it again. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldMessages,
  ) {
    super(message);
  }
}

export const isRefusal = (error: unknown, code: string): error is Refusal =>
  error instanceof Refusal && error.code === code;

export const invalid = (field: string, message: string) =>
  new Refusal(400, 'invalid', message, { [field]: message });

export const forbidden = (code: string, message: string) => new Refusal(403, code, message);

export const notFound = (what: string) => new Refusal(404, 'not_found', `${what} not found`);

export const conflict = (code: string, message: string, field?: string) =>
  new Refusal(409, code, message, field ? { [field]: message } : undefined);
