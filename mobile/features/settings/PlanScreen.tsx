import { PLAN_LIMITS, PLANS, type Plan } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Badge } from '@/components/feedback/Badge';
import { Icon } from '@/components/Icon';
import { Body } from '@/components/layout/Body';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { useIsOffline, useMember } from '@/store/hooks';
import { useChangePlanMutation } from './queries';

export function PlanScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('plan.title')}>
      <Body>
        {PLANS.map((plan) => (
          <PlanCard key={plan} plan={plan} />
        ))}
      </Body>
    </Screen>
  );
}

function PlanCard({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const isCurrent = useMember().business.plan === plan;
  const isOffline = useIsOffline();
  const [change] = useChangePlanMutation();
  const { users, sms } = PLAN_LIMITS[plan];
  const name = t(`plan.names.${plan}`);
  const feature = (text: string, isIncluded = true) => (
    <Row>
      <Icon
        name={isIncluded ? 'checkmark' : 'close'}
        size={18}
        tone={isIncluded ? 'good' : 'muted'}
      />
      <Text size="small" className="flex-1">
        {text}
      </Text>
    </Row>
  );

  return (
    <View
      className={`gap-2 rounded-3xl border p-4 ${isCurrent ? 'border-cream bg-cream' : 'border-line'}`}
    >
      <Row>
        <Text size="figure" bold className="flex-1">
          {name}
        </Text>
        {isCurrent && <Badge tone="plum" label={t('plan.current')} />}
      </Row>
      {feature(t('plan.everything'))}
      {feature(t('plan.users', { count: users }))}
      {feature(t(sms ? 'plan.sms' : 'plan.noSms'), sms)}
      {!isCurrent && (
        <Button
          label={t('plan.change', { plan: name })}
          disabled={isOffline}
          onPress={() => change(plan).unwrap()}
        />
      )}
    </View>
  );
}
