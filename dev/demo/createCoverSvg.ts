/** Returns a cover with one circle, whose position follows from `variant`. */
export function createCoverSvg(
  [background, foreground]: readonly [string, string],
  variant: number,
): string {
  const x = 25 + ((variant * 37) % 50);
  const y = 70 - ((variant * 23) % 45);
  return (
    '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">' +
    `<rect width="100" height="100" fill="${background}"/>` +
    `<circle cx="${x}" cy="${y}" r="28" fill="${foreground}"/></svg>`
  );
}
