import type { Title } from '@afterglow/core/catalogue/contract';
import { priceOf } from '@afterglow/core/catalogue/entitlements';
import type { SaleType } from '@afterglow/core/catalogue/sales-contract';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { formatPrice } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { requireSignIn } from '../../../session/requireSignIn';

interface Props extends Pick<ComponentProps<typeof Button>, 'look' | 'compact'> {
  title: Title;
  type: SaleType;
}

/** Rent or Buy, with the price. Leads to the PIN sheet, through Sign-in if need be. */
export function OfferButton({ title, type, ...appearance }: Props) {
  const { t } = useTranslation('catalogue');
  const { navigate } = useAppNavigation();
  const price = priceOf(title, type);
  if (price === null) return null;
  const startSale = async () => {
    if (await requireSignIn()) navigate('Sale', { title, type, price });
  };
  const label = t(`offer.${type}`, { price: formatPrice(price, title.currency) });
  return <Button {...appearance} label={label} onPress={startSale} />;
}
