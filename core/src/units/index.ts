export * from './doseUnits';
export * from './heightUnits';
export * from './parseDecimal';
export * from './weightUnits';
