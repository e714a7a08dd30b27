import { i18n } from '../../i18n';
import { formatNumber } from '../../i18n/format';

export function formatStock(stock: number): string {
  const t = i18n.getFixedT(null, 'market');
  return stock === 0
    ? t('stock.soldOut')
    : t('stock.count', { formattedCount: formatNumber(stock) });
}
