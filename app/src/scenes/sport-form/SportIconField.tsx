import {SPORT_ICONS, type SportIcon} from '@pinnie/contract/sports';
import {Row} from '../../components/Flex';
import {FieldFrame, type FieldProps} from '../../components/forms/FieldFrame';
import {useFormValue} from '../../components/forms/useFormValue';
import {SportTile} from '../../components/SportTile';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles} from '../../styles/theme';
import {capitalizeFirst} from '../../utils/text';

/** Splits a camel-case icon name into words: "Table Tennis". */
function getIconLabel(icon: SportIcon): string {
  return capitalizeFirst(icon.replace(/[A-Z]/g, ' $&'));
}

export function SportIconField({name, label}: FieldProps) {
  const styles = useStyles();
  const {value, setValue} = useFormValue<SportIcon>(name);
  return (
    <FieldFrame label={label}>
      <Row wrap gap={2} role="radiogroup" aria-label={label}>
        {SPORT_ICONS.map(icon => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={getIconLabel(icon)}
            aria-checked={icon === value}
            onPress={() => setValue(icon)}
            style={[styles.option, icon === value && styles.selected]}>
            <SportTile icon={icon} size={40} />
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(palette => ({
  option: {padding: 2, borderWidth: 2, borderRadius: 14, borderColor: palette.transparent},
  selected: {borderColor: palette.primary},
}));
