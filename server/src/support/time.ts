export const after = (time: Date, milliseconds: number): Date => new Date(time.getTime() + milliseconds);

export const before = (time: Date, milliseconds: number): Date => after(time, -milliseconds);
