import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Desk } from './useDesk';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { Field } from '../../../components/fields/Field';
import { Grid, Inline } from '../../../components/Stack';
import { Strip } from '../../../components/Strip';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { THEME_IDS } from '../../../domain/records/creation';
import { useWide } from '../../../hooks/useWide';
import { templateOf, TEMPLATES } from '../../../pages/creations/catalogue';
import { THEMES } from '../../../pages/themes/themes';
import { withTemplate } from '../../../store/creations';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { makeStyles } from '../../../theme/usePalette';
import { Thumbnail } from '../Thumbnail';

export function DesignFields({ desk: { creation, change } }: { desk: Desk }): ReactNode {
  const styles = useStyles();
  const current = templateOf(creation);
  const wide = useWide();
  const width = wide ? 112 : 88;
  const samples = useMemo(
    () =>
      TEMPLATES.filter(({ kind }) => kind === creation.kind).map((template) =>
        withTemplate(creation, template),
      ),
    [creation],
  );
  const templates = samples.map((sample) => {
    const { id, name } = templateOf(sample);
    const checked = id === current.id;
    return (
      <Touchable
        key={id}
        role="radio"
        aria-checked={checked}
        onPress={() => change(sample)}
        style={{ width, gap: SPACE.xs }}
      >
        <Thumbnail creation={sample} width={width} chosen={checked} hints />
        <Text variant="caption" tone={checked ? 'violet' : 'secondary'} centred>
          {name}
        </Text>
      </Touchable>
    );
  });

  return (
    <>
      <Field label="Theme">
        <Grid columns={3} gap="s">
          {THEME_IDS.map((themeId) => {
            const { name, swatches } = THEMES[themeId];
            const checked = themeId === creation.themeId;
            return (
              <Touchable
                key={themeId}
                role="radio"
                aria-checked={checked}
                onPress={() => change({ themeId })}
                style={[styles.theme, checked && styles.chosen]}
              >
                <Inline gap="none">
                  {swatches.map(({ bright }, index) => (
                    <View key={index} style={[styles.swatch, { backgroundColor: bright }]} />
                  ))}
                </Inline>
                <Text variant="caption" tone={checked ? 'violet' : 'secondary'} centred>
                  {name}
                </Text>
              </Touchable>
            );
          })}
        </Grid>
      </Field>
      <Field label="Template">
        {wide ? (
          <Inline wrap top gap="l">
            {templates}
          </Inline>
        ) : (
          <Strip>{templates}</Strip>
        )}
      </Field>
      {current.papers.length > 1 && (
        <ChoiceField
          label="Paper"
          options={current.papers.map((value) => ({ value, label: value }))}
          value={creation.paper}
          onChange={(paper) => change({ paper })}
        />
      )}
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  theme: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
    borderColor: palette.border,
  },
  chosen: { borderColor: palette.violet, backgroundColor: palette.tint.violet },
  swatch: {
    width: 20,
    height: 20,
    marginHorizontal: -2,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.border,
  },
}));
