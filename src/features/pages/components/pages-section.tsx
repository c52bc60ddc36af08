import type { PagesController } from '../pages-controller';
import { AllowedPagesGroup } from './allowed-pages-group';
import { CurrentPageCard } from './current-page-card';
import { DefaultPageGroup } from './default-page-group';
import { IdleReturnGroup } from './idle-return-group';

export function PagesSection({ controller }: { controller: PagesController }) {
  return (
    <>
      <CurrentPageCard controller={controller} />
      <DefaultPageGroup />
      <AllowedPagesGroup />
      <IdleReturnGroup />
    </>
  );
}
