import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Offer from '../components/membership/Offer';
import { usePro } from '../context/entitlement';
import type { ScreenProps } from '../navigation/routes';

/** Closes as soon as the owner has Pro, however it came. The gate that opened it then runs their action. */
export default function Paywall({ navigation, route }: ScreenProps<'Paywall'>) {
  const [gaveUp, setGaveUp] = useState(false);
  const done = usePro() || gaveUp;
  const focused = useIsFocused();

  useEffect(() => {
    if (done && focused) navigation.goBack();
  }, [done, focused, navigation]);

  return <Offer feature={route.params?.feature} onNotBought={() => setGaveUp(true)} />;
}
