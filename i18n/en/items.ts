export const items = {
  unit: 'Unit',
  unitPlaceholder: 'Type it, or choose below',
  commonUnits: 'kg,piece,litre,pack,dozen,bag,box,metre',
  salePrice: 'Sale price',
};
