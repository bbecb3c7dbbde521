import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import { PRODUCTS, annualSaving } from '../../libs/entitlement/index.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Tappable from '../Tappable.js';

export default function PlanList({ products, chosenId, disabled, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = annualSaving(products);

  function badgeFor({ id, trialDays }) {
    if (trialDays > 0) return t('pro.plans.trial.badge', { trialDays });
    return id === PRODUCTS.annual && percent > 0 && t('pro.plans.saving', { percent });
  }

  return (
    <View role="radiogroup" aria-label={t('pro.plans.label')} style={styles.list}>
      {products.map((product) => {
        const { id, price } = product;
        const isChosen = id === chosenId;
        const [name, period] = ['name', 'period'].map((key) => t(`pro.plans.${id}.${key}`));
        const badge = badgeFor(product);
        return (
          <Tappable
            key={id}
            role="radio"
            label={[name, `${price} ${period}`, badge].filter(Boolean).join(', ')}
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChoose(id)}
            style={[styles.plan, isChosen && styles.chosen]}
          >
            <Icon
              name={isChosen ? 'radio-button-on' : 'radio-button-off'}
              tone={isChosen ? 'accent' : 'outline'}
            />
            <View style={styles.words}>
              <AppText variant="strong">{name}</AppText>
              {badge && (
                <View style={styles.badge}>
                  <AppText variant="label" tone="success">
                    {badge}
                  </AppText>
                </View>
              )}
            </View>
            <View style={styles.price}>
              <AppText variant="heading" maxFontSizeMultiplier={1.5}>
                {price}
              </AppText>
              <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.5}>
                {period}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themed(({ colors, radius, shadow, space }) => ({
  list: { gap: space.sm },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.panel,
    borderWidth: 2,
    borderColor: colors.panel,
    borderRadius: radius.control,
    ...shadow.panel
  },
  chosen: { borderColor: colors.accent },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm
  },
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    backgroundColor: colors.successSoft,
    borderRadius: radius.round
  },
  price: { alignItems: 'flex-end' }
}));
