export * from './doseUnits';
export * from './parseDecimal';
export * from './weightUnits';
