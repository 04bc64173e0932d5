import type { Service } from '@tradesman/contract/api/tradespeople';
//UI

interface ServiceRowsProps {
  services: Service[];
  onPress?: (service: Service) => void;
}

export function ServiceRows({ services, onPress }: ServiceRowsProps): ReactNode {
  const { t } = useTranslation('tradespeople');
  const formats = useFormats();
  return (
    <Card divided>
      {services.map((service) => (
        <ListRow key={service.id} title={service.name} detail={formats.duration(service.durationMinutes)} onPress={onPress && (() => onPress(service))}
          trailing={
            service.priceFrom === null ? (
              <Text color="muted">{t('onQuote')}</Text>
            ) : (
              <Text color="muted">
                {t('from')} <Text variant="strong">{formats.money(service.priceFrom, service.currency)}</Text>
              </Text>
            )
          } />
      ))}
    </Card>
  );
}
