const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

interface ImperialHeight {
  feet: number;
  inches: number;
}

export function convertToCm({ feet, inches }: ImperialHeight): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

/** Rounds to 0.1 in before splitting, so that `inches` is always below 12. */
export function convertFromCm(heightCm: number): ImperialHeight {
  const tenthCount = Math.round((heightCm / CM_PER_INCH) * 10);
  const tenthsPerFoot = INCHES_PER_FOOT * 10;
  return {
    feet: Math.floor(tenthCount / tenthsPerFoot),
    inches: (tenthCount % tenthsPerFoot) / 10,
  };
}
