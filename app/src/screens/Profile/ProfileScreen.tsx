import { Card } from '../../components/Card';
import { ChipChoice } from '../../components/Chip';
import { Labelled } from '../../components/Field';
import { FoodDisc } from '../../components/FoodPicture';
import { MenuRow } from '../../components/MenuRow';
import { MintBody } from '../../components/MintBody';
import { Page } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { SyncStatus } from '../../components/SyncStatus';
import { TabTitle } from '../../components/TabTitle';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/contexts';
import { useResource, useUser } from '../../hooks/use-resource';
import { preferenceWords, profileWords, restrictionName } from '../../i18n/account';
import { factsText } from '../../i18n/formats';
import { communityWords, paywallWords } from '../../i18n/membership';
import { dishWords } from '../../i18n/scan';
import { useRoutes } from '../../navigation/routes';
import { AccountSection } from './AccountSection';
import { SubscriptionBanner } from './SubscriptionBanner';

const LEAD_DAYS = [1, 2, 3];

export function ProfileScreen() {
  const routes = useRoutes();
  const account = useAccount();
  useResource('user');
  const { email, isPro, points, tier, alertLeadDays, preferences } = useUser();
  const avoided = new Set([...preferences.allergies, ...preferences.intolerances]);
  const tags = [
    ...preferences.diets.map(restrictionName),
    ...[...avoided].map(restrictionName).map(profileWords.avoids),
  ];

  return (
    <Page colour="mint">
      <MintBody
        header={
          <>
            <Row>
              <Column grow>
                <TabTitle onMint overline={profileWords.overline} title={profileWords.title} />
              </Column>
              <FoodDisc picture="cook" size={72} colour="white" />
            </Row>
            <Text preset="label">{email}</Text>
            <Row wrap>
              {tags.length === 0 && <Tag look="white" label={profileWords.eatsEverything} />}
              {tags.map((tag) => (
                <Tag key={tag} look="white" label={tag} />
              ))}
            </Row>
          </>
        }
      >
        <MenuRow
          icon="people"
          watermark="trophy"
          title={communityWords.title}
          detail={factsText(communityWords.chef(tier), communityWords.points(points))}
          onPress={() => routes.navigate('Community')}
        />
        <SyncStatus />
        <SubscriptionBanner />
        {!isPro && (
          <MenuRow
            dark
            icon="sparkles"
            title={paywallWords.upgrade}
            detail={paywallWords.upgradeDetail}
            onPress={() => routes.navigate('Paywall', { reason: 'profile' })}
          />
        )}
        <Section title={profileWords.cooking}>
          <MenuRow
            icon="shield-checkmark"
            watermark="peanuts"
            title={preferenceWords.title}
            detail={factsText(
              preferenceWords.goals[preferences.goal],
              preferenceWords.people(preferences.servings),
            )}
            onPress={() => routes.navigate('Preferences')}
          />
          <MenuRow
            icon="flame"
            watermark="green-salad"
            title={dishWords.history}
            detail={dishWords.historyDetail}
            onPress={() => routes.navigate('DishHistory')}
          />
        </Section>
        <Section title={profileWords.alerts}>
          <Card>
            <Labelled label={profileWords.leadTime} hint={profileWords.leadTimeHint}>
              <ChipChoice
                label={profileWords.leadTime}
                options={LEAD_DAYS}
                nameOf={profileWords.leadDays}
                value={alertLeadDays}
                onChange={(days) => account.edit('changeUser', { alertLeadDays: days })}
              />
            </Labelled>
          </Card>
        </Section>
        <AccountSection />
      </MintBody>
    </Page>
  );
}
