import type {Phone} from './Phone';

interface TypedItem {
  name: string;
  unit?: string;
  price?: string;
  stock?: string;
  cost?: string;
  lowAt?: string;
}

/** From any tab. It ends on the Items tab. */
export async function addItem(phone: Phone, item: TypedItem): Promise<void> {
  const {t} = phone;
  await phone.tap(t('tabs.items'), t('items.add'));
  await phone.type(t('common.name'), item.name);
  if (item.unit) await phone.type(t('items.unit'), item.unit);
  if (item.price) await phone.type(t('items.salePrice'), item.price);
  if (item.stock) await phone.type(t('items.openingStock'), item.stock);
  if (item.cost) await phone.type(t('items.openingCost'), item.cost);
  if (item.lowAt) await phone.type(t('items.lowStockAt'), item.lowAt);
  await phone.tap(t('common.save'));
}

/** From any tab. */
export async function openItem(phone: Phone, name: string): Promise<void> {
  await phone.tap(phone.t('tabs.items'), `${name}…`);
}

/** From any tab. It ends on the item's screen. */
export async function countStock(
  phone: Phone,
  name: string,
  quantity: string,
): Promise<void> {
  const {t} = phone;
  await openItem(phone, name);
  await phone.tap(t('items.count'));
  await phone.type(t('items.onShelf'), quantity);
  await phone.tap(t('common.save'));
}
