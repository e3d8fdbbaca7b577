import { useState } from 'react';
import { Animated } from 'react-native';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { earlier, plusMinutes } from '@/domain/calendar';
import { sortBy } from '@/domain/lists';
import { petsAtHome } from '@/domain/sales';
import type { Member } from '@/domain/schemas/member';
import { SPECIES_WORDS } from '@/domain/wording';
import { useEntrance } from '@/hooks/useEntrance';
import { useCardRequests } from '@/hooks/useLinking';
import { useRoster } from '@/hooks/useMembers';
import { now, useOfflineNotice } from '@/services/connection';
import { brand, radii } from '@/theme/tokens';
import { PrintTagButton } from '../tags/PrintTagButton';
import { Banner } from '../ui/Banner';
import { Column, Row } from '../ui/Flow';
import { Icon, PetAvatar } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Perks } from './Perks';
import { WaitingPhone } from './WaitingPhone';

/** Someone who joined at the poster or in Counter Mode is still waiting for their tag when this screen opens. */
const RECENT_MINUTES = 10;

function Welcome({ member, linked }: { member: Member; linked: boolean }) {
  const { green } = useLook().colors;
  return (
    <Animated.View
      role="status"
      style={{
        opacity: useEntrance(300),
        padding: 16,
        gap: 12,
        borderRadius: radii.banner,
        backgroundColor: green.tint,
      }}
    >
      <Row gap={12}>
        <Icon name="checkmark-circle" size={44} color={green.ink} />
        <Text
          kind="heading"
          color={green.ink}
        >{`${member.name} ${linked ? 'has their card' : 'has joined'}`}</Text>
      </Row>
      {petsAtHome(member).map((pet) => (
        <ListRow
          key={pet.id}
          title={pet.name}
          detail={SPECIES_WORDS[pet.species]}
          lead={<PetAvatar pet={pet} />}
        >
          <PrintTagButton pet={pet} />
        </ListRow>
      ))}
    </Animated.View>
  );
}

export function JustJoined() {
  const { shop } = useCounter();
  const offline = useOfflineNotice();
  const [since] = useState(() => plusMinutes(now(), -RECENT_MINUTES));
  const [linked, setLinked] = useState<string[]>([]);
  const requests = useCardRequests();
  const { data = [] } = useRoster((members) =>
    members.filter(
      ({ id, joinedAt, lastSeenAt }) => earlier(joinedAt, lastSeenAt) >= since || linked.includes(id),
    ),
  );

  if (data.length + requests.length > 0)
    return (
      <Column>
        {requests.map((request) => (
          <WaitingPhone key={request.id} request={request} onLinked={(id) => setLinked([...linked, id])} />
        ))}
        {sortBy(data, ({ lastSeenAt }) => lastSeenAt, 'desc')
          .slice(0, 10)
          .map((member) => (
            <Welcome key={member.id} member={member} linked={linked.includes(member.id)} />
          ))}
      </Column>
    );
  return (
    <Banner style={{ flexGrow: 1, justifyContent: 'center', gap: 24 }}>
      <Text kind="display" color={brand.white}>
        Members get
      </Text>
      <Perks discountPct={shop.memberDiscountPct} />
      <Text color={brand.white}>
        {offline
          ? 'This tablet is offline. New members appear here once it is back.'
          : 'New members appear here, ready for their tag.'}
      </Text>
    </Banner>
  );
}
