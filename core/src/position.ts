/** A latitude or a longitude to about a kilometre, which is all that Kinkeli ever knows of where someone is. */
export const coarsen = (degrees: number): number => Math.round(degrees * 100) / 100;
