import { useCounter } from '@/contexts/counter';
import { fold } from '@/domain/search';
import { suggestedServices } from '@/domain/suggestions';
import { useCatalogueWrites } from '@/hooks/useWrites';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flow';
import { Text } from '../ui/Text';

export function Suggestions() {
  const { shop, services, money } = useCounter();
  const { addService } = useCatalogueWrites();
  const missing = suggestedServices(shop).filter(
    ({ name }) => !services.some((service) => fold(service.name) === fold(name)),
  );
  if (missing.length === 0) return null;
  return (
    <Column gap={12} style={{ paddingTop: 8 }}>
      <Text kind="label" quiet>
        Add one with a tap, then open it to change its price
      </Text>
      <Row wrap gap={12}>
        {missing.map((body) => (
          <Button
            key={body.name}
            look="plain"
            icon="add"
            label={`${body.name}, ${money(body.priceCents)}`}
            commits
            onPress={() => addService(body)}
          />
        ))}
      </Row>
    </Column>
  );
}
