import type { VariablesController } from '../variables-controller';
import { useBindings } from '../hooks/use-bindings';
import { BindingGroup } from './binding-group';
import { BindingsOverview } from './bindings-overview';

export function VariablesSection({ controller }: { controller: VariablesController }) {
  const bindings = useBindings(controller);
  return (
    <>
      <BindingsOverview bindings={bindings} />
      {bindings.map(binding => <BindingGroup key={binding.role} controller={controller} binding={binding} />)}
    </>
  );
}
