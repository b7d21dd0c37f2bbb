import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../billing/billing';
import { annualSavingPercent, type ProductId } from '../../billing/products';
import { useLocale } from '../../context/locale';
import { useTheme } from '../../context/useTheme';
import PlanCard from './PlanCard';

interface Props {
  /** At most three. */
  plans: readonly Plan[];
  chosen: ProductId | undefined;
  onChoose(id: ProductId): void;
}

export default function PlanPicker({ plans, chosen, onChoose }: Props) {
  const { t } = useLocale();
  const { features } = useTheme();
  const monthly = plans.find(({ id }) => id === 'monthly');
  return (
    <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.cards}>
      {plans.map((plan, place) => {
        const percent = plan.id === 'annual' && monthly ? annualSavingPercent(monthly.price, plan.price) : 0;
        return (
          <PlanCard
            key={plan.id}
            plan={plan}
            colours={features[place] ?? features[0]}
            flag={percent > 0 ? t('paywall.save', { percent }) : undefined}
            chosen={plan.id === chosen}
            onChoose={() => onChoose(plan.id)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 1 },
});
