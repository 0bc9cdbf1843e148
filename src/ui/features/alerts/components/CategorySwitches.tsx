import { useTranslation } from 'react-i18next';
import { ALERT_CATEGORIES } from '@domain/pushService';
import { SwitchRow } from '@ui/shared/components/controls/SwitchRow';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { ListCard } from '@ui/shared/components/layout/Card';
import { useAlertSettings } from '../hooks/useAlertSettings';
import { CATEGORY_GLYPHS } from './categoryGlyphs';

export function CategorySwitches() {
  const { t } = useTranslation('alerts');
  const { settings, updateSettings } = useAlertSettings();

  return (
    <ListCard>
      {ALERT_CATEGORIES.map(category => (
        <SwitchRow
          key={category}
          title={t(`categories.${category}.title`)}
          subtitle={t(`categories.${category}.subtitle`)}
          leading={<GlyphTile name={CATEGORY_GLYPHS[category]} />}
          value={settings[category]}
          onChange={isEnabled => updateSettings({ [category]: isEnabled })}
        />
      ))}
    </ListCard>
  );
}
