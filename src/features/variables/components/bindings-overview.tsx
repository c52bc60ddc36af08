import type { Binding, BindingState } from '../binding-state';
import type { IconName } from '@/components/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import { isProblemState } from '../binding-state';
import { isStatusRole } from '../variable-roles';

/** The diagram has no room for larger labels. The cards below it give the same facts at any size. */
const MAX_DIAGRAM_TEXT_SCALE = 1.2;

const ARROW_STYLES = {
  live: { line: 'bg-accent-text', surface: 'bg-selected', tone: 'accent' },
  problem: { line: 'bg-danger', surface: 'bg-danger-surface', tone: 'danger' },
  offline: { line: 'bg-muted', surface: 'bg-control', tone: 'muted' },
  unbound: { line: 'bg-border', surface: '', tone: 'muted' },
} as const;

function getArrowStyles(state: BindingState) {
  if (state === 'unbound' || state === 'offline')
    return ARROW_STYLES[state];
  return ARROW_STYLES[isProblemState(state) ? 'problem' : 'live'];
}

function Endpoint({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View className="w-[22%] max-w-32 items-center justify-center gap-1 rounded-xl bg-control px-1">
      <Icon name={icon} size={28} />
      <Text variant="caption" maxFontSizeMultiplier={MAX_DIAGRAM_TEXT_SCALE} className="text-center">{label}</Text>
    </View>
  );
}

/** Points from the side that sets the variable to the side that reads it. */
function BindingArrow({ binding: { role, state } }: { binding: Binding }) {
  const { t } = useTranslation();
  const { line, surface, tone } = getArrowStyles(state);
  return (
    <View className={`items-center ${isStatusRole(role) ? 'flex-row-reverse' : 'flex-row'}`}>
      <View className={`h-0.5 flex-1 rounded-full ${line}`} />
      <View className={`mx-1 min-w-24 shrink rounded-full px-2 py-1 ${surface}`}>
        <Text variant="caption" maxFontSizeMultiplier={MAX_DIAGRAM_TEXT_SCALE} tone={tone} className="text-center">{t(`variables.roles.${role}.title`)}</Text>
      </View>
      <View className={`flex-1 items-center ${isStatusRole(role) ? 'flex-row-reverse' : 'flex-row'}`}>
        <View className={`h-0.5 flex-1 rounded-full ${line}`} />
        {state !== 'unbound' && (
          <View className="-mx-2 w-5"><Icon name={isStatusRole(role) ? 'menu-left' : 'menu-right'} tone={tone} /></View>
        )}
      </View>
    </View>
  );
}

export function BindingsOverview({ bindings }: { bindings: Binding[] }) {
  const { t } = useTranslation();
  const boundCount = bindings.filter(binding => binding.state !== 'unbound').length;
  const problemCount = bindings.filter(binding => isProblemState(binding.state)).length;

  function describeBindings(): string {
    if (boundCount === 0)
      return t('variables.overview.none');
    if (problemCount > 0)
      return t('variables.overview.problem', { count: problemCount });
    return t(bindings.some(binding => binding.state === 'offline') ? 'variables.overview.offline' : 'variables.overview.live');
  }

  return (
    <Card className="gap-4 p-5">
      <View className="gap-0.5">
        <Text variant="heading">{t('variables.overview.linkedCount', { count: boundCount, total: bindings.length })}</Text>
        <Text variant="help" tone={problemCount > 0 ? 'danger' : 'muted'}>{describeBindings()}</Text>
      </View>
      <View aria-hidden className="flex-row gap-2">
        <Endpoint icon="home-automation" label={t('variables.overview.server')} />
        <View className="flex-1 gap-1 py-1">
          {bindings.map(binding => <BindingArrow key={binding.role} binding={binding} />)}
        </View>
        <Endpoint icon="tablet-dashboard" label={t('variables.overview.panel')} />
      </View>
    </Card>
  );
}
