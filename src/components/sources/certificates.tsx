import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { QueryFallback } from '@/components/ui/query-state';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { IconTile } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { useShareApiFile } from '@/hooks/media/use-share';
import { useClientCertificate, useTrustCertificate } from '@/hooks/sources/use-certificates';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';
import { isolateLeftToRight } from '@/lib/numbers';
import { formatFingerprint } from '@/lib/sources/formatting';
import { confirmAction } from '@/stores/confirmation-store';

import { DetailRow } from './detail-row';

type Certificate = Schemas['Certificate'];

const CERTIFICATE_FILE = {
  apiPath: '/datasources/client-certificate/download',
  fileName: 'gaugewalk.der',
  mimeType: 'application/pkix-cert',
};

function CertificateDetails({ certificate }: { certificate: Certificate }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  return (
    <View className="gap-2">
      <DetailRow label={t('sources.certificate.subject')} value={isolateLeftToRight(certificate.subject)} />
      <DetailRow
        label={t('sources.certificate.expires')}
        value={formatDate(certificate.expires_at, 'd MMM yyyy')}
      />
      <DetailRow label="SHA-1" value={isolateLeftToRight(formatFingerprint(certificate.thumbprint))} />
      <DetailRow label="SHA-256" value={isolateLeftToRight(formatFingerprint(certificate.fingerprint))} />
    </View>
  );
}

type OfferedCertificateProps = { source: Schemas['DataSource']; certificate: Certificate };

export function OfferedCertificateCard({ source, certificate }: OfferedCertificateProps): ReactNode {
  const { t } = useTranslation();
  const trustCertificate = useTrustCertificate(source.id);

  const confirmCertificate = async () => {
    const isConfirmed =
      source.last_error_code !== 'certificate_changed' ||
      (await confirmAction({
        title: t('sources.certificate.replaceTitle'),
        body: t('sources.certificate.replaceBody'),
        confirmLabel: t('sources.certificate.trust'),
        isDestructive: true,
      }));
    if (isConfirmed) trustCertificate.mutate(certificate.fingerprint);
  };

  return (
    <Card>
      <CardHeader
        leading={<IconTile icon="certificate" />}
        title={t('sources.certificate.server')}
        subtitle={t('sources.certificate.compare')}
      />
      <CertificateDetails certificate={certificate} />
      <Button
        isCompact
        icon="check"
        label={t('sources.certificate.trust')}
        isLoading={trustCertificate.isPending}
        onPress={confirmCertificate}
      />
    </Card>
  );
}

/** The certificate that an OPC UA server must trust, for a card or a sheet. */
export function ClientCertificate(): ReactNode {
  const { t } = useTranslation();
  const query = useClientCertificate();
  const shareCertificate = useShareApiFile();

  if (!query.data) return <QueryFallback query={query} skeleton={<CardsSkeleton count={1} />} />;
  return (
    <>
      <Text color="muted">{t('sources.certificate.ownBody')}</Text>
      <CertificateDetails certificate={query.data} />
      <Button
        isCompact
        variant="secondary"
        icon="share"
        label={t('sources.certificate.share')}
        isLoading={shareCertificate.isPending}
        onPress={() => shareCertificate.mutate(CERTIFICATE_FILE)}
      />
    </>
  );
}
