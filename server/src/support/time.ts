export const after = (time: Date, milliseconds: number): Date => new Date(time.getTime() + milliseconds);

export const before = (time: Date, milliseconds: number): Date => after(time, -milliseconds);

/** A time that is written out once. A batch writes its own in a dozen places for each transfer. */
export class Stamp extends Date {
  private readonly text = super.toISOString();

  override toISOString(): string {
    return this.text;
  }

  override toJSON(): string {
    return this.text;
  }
}
