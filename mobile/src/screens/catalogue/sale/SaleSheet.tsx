import { rentalEnd } from '@afterglow/core/catalogue/entitlements';
import { CurrentPrice } from '@afterglow/core/catalogue/sales-contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAccount } from '../../../api/account';
import { refusalCodeOf, refusalIn } from '../../../api/ApiError';
import { entitlementFor, useLibrary, useSale } from '../../../api/entitlements';
import { Button } from '../../../components/Button';
import { InlineNotice } from '../../../components/InlineNotice';
import { Column, Row } from '../../../components/layout';
import { showNotice } from '../../../components/notices';
import { Ornament } from '../../../components/Ornament';
import { SheetFrame } from '../../../components/Sheet';
import { Pinned, Text } from '../../../components/Text';
import { formatPrice } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';
import { colors, radius, space } from '../../../theme';
import { Poster } from '../cards/PosterCard';
import { formatRentalEnd } from '../wording';
import { PinPad } from './PinPad';
import { alreadyHeld, noPinYet, setbackFrom } from './setback';

/** Shows what will be charged, and takes the PIN that confirms it. */
export function SaleSheet({ route, navigation }: ScreenProps<'Sale'>) {
  const { title, type } = route.params;
  const { t } = useTranslation(['catalogue', 'common']);
  const { width, height } = useWindowDimensions();
  const { library, now } = useLibrary();
  const account = useAccount().data;
  const sale = useSale(type, title.id);
  // Only a refusal that says so may change the price under the viewer's fingers.
  const [shown, setShown] = useState({ price: route.params.price, currency: title.currency });
  const price = formatPrice(shown.price, shown.currency);

  function currentSetback() {
    if (sale.isPending || sale.isSuccess) return undefined;
    const heldAs = entitlementFor(library, title)?.type;
    if (heldAs === type || heldAs === 'buy') return alreadyHeld();
    if (sale.error) return setbackFrom(sale.error, price);
    return account?.hasPin === false ? noPinYet() : undefined;
  }
  const setback = currentSetback();
  const next = setback?.next ?? 'enterPin';

  const pay = (pin: string) =>
    sale.mutate(
      { pin, ...shown },
      {
        onSuccess({ expiresAt }) {
          navigation.goBack();
          const end = expiresAt && formatRentalEnd(expiresAt);
          showNotice('success', t(`sale.done.${type}`, { name: title.name, end }));
        },
        onError(error) {
          const current = CurrentPrice.safeParse(refusalIn(error));
          if (current.success) setShown(current.data);
        },
      },
    );

  function openPinScreen() {
    sale.reset();
    navigation.navigate('SetPin');
  }

  const sideBySide = width > height;
  return (
    <SheetFrame title={t(`sale.title.${type}`, { name: title.name })} onClose={navigation.goBack}>
      {/* The price, a refusal and the whole pad must be in view together. */}
      <Pinned>
        <Column gap={space.md} style={sideBySide && styles.sideBySide}>
          <Column gap={space.md} style={sideBySide && styles.promptFirst}>
            <Row gap={space.md} style={styles.summary}>
              <Ornament>
                <Poster title={title} style={styles.poster} />
              </Ornament>
              <Column grow gap={space.xxs}>
                <Text variant="title">{price}</Text>
                <Text variant="detail" color={colors.soft}>
                  {type === 'rent'
                    ? t('sale.until', { end: formatRentalEnd(rentalEnd(now)) })
                    : t('sale.forever')}
                </Text>
                <Text variant="detail" color={colors.muted}>
                  {t('sale.billed')}
                </Text>
              </Column>
            </Row>
            {setback ? (
              <InlineNotice tone={setback.tone} message={setback.message} />
            ) : (
              <Text variant="strong" centered style={styles.prompt}>
                {t(sale.isPending ? 'sale.paying' : 'sale.enterPin')}
              </Text>
            )}
          </Column>
          <Column grow={sideBySide}>
            {next === 'enterPin' && (
              <PinPad
                busy={sale.isPending || sale.isSuccess}
                refused={refusalCodeOf(sale.error) === 'wrong_pin'}
                onSubmit={pay}
                onForgot={openPinScreen}
              />
            )}
            {(next === 'choosePin' || next === 'resetPin') && (
              <Button label={t(`sale.${next}`)} onPress={openPinScreen} />
            )}
            {next === 'close' && (
              <Button look="secondary" label={t('sale.ok')} onPress={navigation.goBack} />
            )}
          </Column>
        </Column>
      </Pinned>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  // Beside the pad, a refusal must show without scrolling.
  promptFirst: { flex: 1, flexDirection: 'column-reverse', justifyContent: 'flex-end' },
  summary: { padding: space.md, borderRadius: radius.panel, backgroundColor: colors.tile },
  poster: { width: 48, borderRadius: radius.cell },
  // As high as a one-line notice, so that the sheet stays still when one replaces it.
  prompt: { paddingVertical: 11 },
});
