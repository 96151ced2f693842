import { useTranslation } from 'react-i18next';
import { useRequest } from '../../../domain/requests/useRequests';
import { Placeholder } from '../../../shared/components/Placeholder';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';
import { RequestCard } from '../components/RequestCard';

export function RequestScreen({ route }: ScreenProps<'Request'>) {
  const { t } = useTranslation();
  const { request, ...status } = useRequest(route.params.id);
  return (
    <Screen title={t('requests.one')}>
      {request ? <RequestCard key={request.id} opened request={request} /> : <Placeholder {...status} />}
    </Screen>
  );
}
