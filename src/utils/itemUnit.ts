import type { TFunction } from 'i18next';
import order from '../translations/en/order.json';

type KnownUnit = keyof typeof order.units;

const abbreviationsByUnit: Partial<Record<KnownUnit, string[]>> = {
  ampoule: ['amp', 'ampule'],
  bottle: ['bot', 'btl'],
  capsule: ['cap'],
  pack: ['packet', 'pk', 'pkt'],
  piece: ['each', 'pc'],
  tablet: ['tab'],
};

function findKnownUnit(text: string): KnownUnit | undefined {
  const singular = text
    .toLowerCase()
    .replace('boxes', 'box')
    .replace(/s?\.?$/, '');
  return (Object.keys(order.units) as KnownUnit[]).find(
    unit => unit === singular || abbreviationsByUnit[unit]?.includes(singular),
  );
}

/** Returns "per strip". Sellers write units in English, so the common ones are translated and others stay as typed. */
export function formatPerUnit(t: TFunction, unit: string): string {
  const knownUnit = findKnownUnit(unit);
  return t('order.perUnit', { unit: knownUnit ? t(`order.units.${knownUnit}`) : unit });
}
