import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Icon from '../../components/Icon';
import Card from '../../components/layout/Card';
import {BodyText, NameText} from '../../components/text/Text';
import {useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import CommunityList from './CommunityList';
import JoinSheet from './JoinSheet';

export default function MembershipsTab() {
  const memberships = useStore((state) => state.community.memberships.items);
  const [selectedMembership, setSelectedMembership] = useState(null);

  return (
    <>
      <CommunityList
        name="memberships"
        items={memberships}
        emptyIcon="account-group-outline"
        renderCard={(membership) => (
          <MembershipCard
            membership={membership}
            onJoin={() => setSelectedMembership(membership)}
          />
        )}
      />
      <JoinSheet
        membership={selectedMembership}
        onClose={() => setSelectedMembership(null)}
      />
    </>
  );
}

function MembershipCard({membership, onJoin}) {
  const isRequested = useStore((state) =>
    state.community.requestedMembershipIds.includes(membership.id),
  );

  return (
    <Card style={styles.card}>
      <View>
        <NameText>{membership.title_he}</NameText>
        {membership.description_he ? (
          <BodyText color="textSecondary">{membership.description_he}</BodyText>
        ) : null}
      </View>
      {isRequested ? (
        <View testID="community.requestSent" style={styles.status}>
          <Icon name="check-circle" size={22} color="primary" />
          <BodyText weight="bold" color="primary">
            {getTranslation('community.memberships.requestSent')}
          </BodyText>
        </View>
      ) : (
        <Button
          testID="community.join"
          variant="tonal"
          icon="account-plus-outline"
          label={getTranslation('community.memberships.join')}
          aria-label={getTranslation('community.memberships.joinLabel', {
            title: membership.title_he,
          })}
          onPress={onJoin}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  status: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
