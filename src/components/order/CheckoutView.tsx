import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useCheckout } from '../../hooks/useCheckout';
import { createBookingBodyNotesMax } from '../../services/api/generated/validation';
import { useAppDispatch, useAppSelector } from '../../store';
import { cartCleared, type CartSeller } from '../../store/cartSlice';
import { Header, IconButton, Screen, StateView, TextField } from '../common';
import { CartCard } from './CartCard';
import { CheckoutFooter } from './CheckoutFooter';
import { CheckoutTotals } from './CheckoutTotals';
import { FulfilmentCard } from './FulfilmentCard';
import { PrescriptionCard } from './PrescriptionCard';

interface CheckoutViewProps {
  title: string;
  onPlaced(bookingId: string): void;
}

/** The order form, which is both the Cart tab and the Checkout screen. */
export function CheckoutView(props: CheckoutViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seller = useAppSelector(state => state.cart.seller);
  if (seller) {
    // The key keeps a prescription or a note from passing to another seller.
    return <CheckoutForm key={seller.id} seller={seller} {...props} />;
  }
  return (
    <Screen header={<Header title={props.title} />}>
      <StateView
        icon={ShoppingBag}
        title={t('order.emptyCart.title')}
        message={t('order.emptyCart.message')}
        action={{
          label: t('order.emptyCart.action'),
          onPress: () => navigation.navigate('Search', { category: 'pharmacy' }),
        }}
      />
    </Screen>
  );
}

function CheckoutForm({
  title,
  seller,
  onPlaced,
}: CheckoutViewProps & { seller: CartSeller }): ReactElement {
  const { t } = useTranslation();
  const lines = useAppSelector(state => state.cart.lines);
  const checkout = useCheckout(seller.id, onPlaced);
  const { prescriptions } = checkout;
  return (
    <Screen
      header={<Header title={title} action={<ClearCartButton />} />}
      footer={<CheckoutFooter checkout={checkout} />}
    >
      <CartCard seller={seller} lines={lines} preview={checkout.preview.query.data} />
      {(lines.some(line => line.prescriptionOnly) || prescriptions.items.length > 0) && (
        <PrescriptionCard sellerName={seller.name} photos={prescriptions} />
      )}
      <FulfilmentCard sellerName={seller.name} checkout={checkout} />
      <CheckoutTotals checkout={checkout} />
      <TextField
        isOptional
        label={t('order.notes')}
        placeholder={t('order.notesExample')}
        maxLength={createBookingBodyNotesMax}
        value={checkout.values.notes}
        onChangeText={notes => checkout.changeValues({ notes })}
      />
    </Screen>
  );
}

function ClearCartButton(): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useAlerts();
  const dispatch = useAppDispatch();
  const label = t('order.clearCart.confirm');

  async function clearCart(): Promise<void> {
    if (
      await confirm({ title: t('order.clearCart.title'), confirmLabel: label, isDestructive: true })
    ) {
      dispatch(cartCleared());
    }
  }

  return <IconButton icon={Trash} color="textSecondary" label={label} onPress={clearCart} />;
}
