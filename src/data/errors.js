import { Refusal } from '@lapel/functions/shared/refusal';

/** The server couldn't be reached, so trying again may work. A Refusal is its opposite. */
class Outage extends Error {
  constructor(message, cause) {
    super(message, { cause });
    this.name = 'Outage';
  }
}

/** The server received a command and threw. It may succeed later, but may also fail every time. */
export class ServerError extends Error {
  constructor(cause) {
    super('Something went wrong on our side. Try again in a moment.', { cause });
    this.name = 'ServerError';
  }
}

export const OFFLINE = new Outage("You're offline. Connect and try again.");

export const unreachable = (cause) =>
  new Outage("Lapel can't be reached. Check your connection and try again.", cause);

export const storageFull = () =>
  new Refusal('storageFull', "This phone's storage is full. Free some space and try again.");

export const isRefusal = (error) => error instanceof Refusal;
