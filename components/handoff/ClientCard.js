import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { inkFor } from '../../libs/color/index.js';
import { gradeOf } from '../../libs/contrast/index.js';
import { spellColor } from '../../libs/notation/index.js';
import { CARD } from '../../libs/swatches/card.js';
import { clientCardStyles } from './clientCardStyles.js';

const PRINTED_NOTATIONS = ['rgb', 'hsl', 'cmyk'];
// How many ems fit on one line in the large type.
const TITLE_ROOM = 16;
const NAME_ROOM = 20;

const roughEms = (text) =>
  Array.from(text).reduce((ems, letter) => ems + (/[ -?a-ln-vx-z]/.test(letter) ? 0.6 : 1), 0);

// The card is an image of a fixed size, so the phone's text size must not change it.
function Print({ style, color, ...props }) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[style, color && { color }]}
      {...props}
    />
  );
}

function Band({ slot: { hex, name }, styles }) {
  const { t } = useTranslation();
  const ink = inkFor(hex);
  return (
    <View style={[styles.band, { backgroundColor: hex }]}>
      <View style={styles.fill}>
        {!!name && (
          <Print
            numberOfLines={2}
            color={ink}
            style={roughEms(name) > NAME_ROOM ? styles.longName : styles.name}
          >
            {name}
          </Print>
        )}
        <Print color={ink} style={styles.hex}>
          {hex}
        </Print>
      </View>
      <View style={styles.values}>
        {PRINTED_NOTATIONS.map((notation) => (
          <View key={notation} style={styles.row}>
            <Print color={ink} style={styles.notation}>
              {t(`handoff.swatch.notations.${notation}`)}
            </Print>
            <Print color={ink} style={styles.value}>
              {spellColor(hex, notation).replace(/^\w+\(|\)$/g, '')}
            </Print>
          </View>
        ))}
      </View>
    </View>
  );
}

function Pair({ pair, styles }) {
  const { t } = useTranslation();
  const both = [pair.first, pair.second];
  return (
    <View style={styles.pair}>
      <View style={styles.samples}>
        {both.map((hex, side) => (
          <View key={hex} style={[styles.sample, { backgroundColor: hex }]}>
            <Print color={both[1 - side]} style={styles.sampleText}>
              {t('handoff.card.sample')}
            </Print>
          </View>
        ))}
        <View style={styles.edge} />
      </View>
      <Print style={styles.ratio}>
        {t(`handoff.card.grades.${gradeOf(pair)}`, { ratio: pair.label })}
      </Print>
      <Print style={styles.small}>{both.join(' · ')}</Print>
    </View>
  );
}

/** The palette as a page to send to a client, drawn at any `width`. `plan` is from `planCard`. */
export default function ClientCard({ title, slots, plan, width }) {
  const { t } = useTranslation();
  const unit = width / CARD.width;
  const styles = clientCardStyles(unit);
  return (
    <View style={[styles.page, { width, height: plan.height * unit }]}>
      <View style={styles.head}>
        <Print
          numberOfLines={2}
          style={roughEms(title) > TITLE_ROOM ? styles.longTitle : styles.title}
        >
          {title}
        </Print>
        <Print style={styles.subtitle}>{t('common.colorCount', { count: slots.length })}</Print>
      </View>
      <View style={styles.rounded}>
        {slots.map((slot, index) => (
          <Band key={index} slot={slot} styles={styles} />
        ))}
        <View style={styles.edge} />
      </View>
      <View style={styles.pairsHead}>
        <Print style={styles.heading}>{t('handoff.card.pairs')}</Print>
        {plan.pairs.length > 0 && <Print style={styles.note}>{t('handoff.card.pairsNote')}</Print>}
      </View>
      <View style={styles.pairs}>
        {plan.pairs.map((pair) => (
          <Pair key={pair.first + pair.second} pair={pair} styles={styles} />
        ))}
      </View>
      {plan.pairs.length === 0 && <Print style={styles.note}>{t('handoff.card.noPairs')}</Print>}
      <View style={styles.foot}>
        <Print style={styles.small}>{t('handoff.card.footnote')}</Print>
        <Print style={styles.credit}>{t('handoff.card.credit')}</Print>
      </View>
    </View>
  );
}
