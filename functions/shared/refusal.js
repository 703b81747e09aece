/** A deliberate "no": `reason` is for code, and `message` is the sentence that people see. */
export class Refusal extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.reason = reason;
    this.details = details;
  }
}

export function refuse(reason, message, details) {
  throw new Refusal(reason, message, details);
}
