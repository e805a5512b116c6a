import { QueryClientProvider } from '@tanstack/react-query';
import { ScrollView, View } from 'react-native';
import { AddressLink } from '../../components/clinics/AddressLink';
import { Card, EmptyState, PhoneLink, QueryState, Text, ToastHost } from '../../components/common';
import { LanguageChoice } from '../../components/settings/LanguageChoice';
import { FollowedVisits } from '../../components/trips/FollowedVisits';
import { hasEnded, useFollowed, useStandalonePage } from '../../hooks/appointments/useFollowed';
import { t } from '../../utils/i18n';

function Body({ token }) {
  const query = useFollowed(token);
  if (hasEnded(query.error))
    return (
      <EmptyState
        icon="link-off"
        tone="quiet"
        message={t('This link has ended. Ask the person who shared it for a new one.')}
      />
    );
  return (
    <QueryState query={query}>
      {({ clinic, visits }) => (
        <>
          <FollowedVisits token={token} visits={visits} query={query} />
          <Card title={clinic.name} className="gap-0 pb-2">
            <AddressLink address={clinic.address} />
            <PhoneLink phone={clinic.phone} />
          </Card>
        </>
      )}
    </QueryState>
  );
}

// The page of a shared link. It stands outside the session and the navigation, and saves nothing.
export default function FollowWait({ token }) {
  const { queryClient, isReady } = useStandalonePage();
  if (!isReady) return null;
  const column = 'w-full max-w-[560px] self-center';
  return (
    <QueryClientProvider client={queryClient}>
      <View role="main" className="flex-1 bg-page">
        <View className="bg-card">
          <Text variant="title" role="heading" aria-level={1} className={`p-5 ${column}`}>
            {t('Your place in line')}
          </Text>
        </View>
        <ScrollView tabIndex={0}>
          <View className={`gap-4 px-5 py-4 ${column}`}>
            <Body token={token} />
            <LanguageChoice />
          </View>
        </ScrollView>
        <ToastHost underOverlays className={column} />
      </View>
    </QueryClientProvider>
  );
}
