import { useNavigation } from '@react-navigation/native';
import type { Edition } from '@wellmet/contract/editions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveEditionRow } from '@/components/editions/leave-edition-row';
import { ProfileHeader } from '@/components/people/profile-header';
import { NotLoaded } from '@/components/shell/not-loaded';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/text';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { savedMe } from '@/store/saved/accounts';
import { selectWaitingProfileChanges } from '@/store/selectors/accounts';
import { editProfile } from '@/store/writes/accounts';
import { SideSwitch } from './side-switch';
import { SignOutRow } from './sign-out-row';
import { VisibilityChoices } from './visibility-choices';

/** Profile & privacy. With an edition, it also offers what concerns that one. */
export function ProfilePage({ edition }: { edition?: Edition }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const source = useSavedCopy(savedMe);
  const waiting = useAppSelector(selectWaitingProfileChanges);
  const me = source.data;
  if (!me) return <NotLoaded source={source} />;

  return (
    <>
      <ProfileHeader person={me} />
      {edition?.role === 'organizer' && <SideSwitch />}
      <RowCard>
        <ListRow
          icon="create-outline"
          title={t('profile.edit')}
          detail={t('profile.editDetail')}
          onPress={() => navigation.navigate('EditProfile')}
        >
          {waiting.name !== undefined && <WaitingTag />}
        </ListRow>
      </RowCard>

      <VisibilityChoices
        value={me.visibility}
        waiting={waiting.visibility}
        onChange={(visibility) => dispatch(editProfile.queue({ visibility }))}
      />

      <SectionLabel>{t('profile.privacy')}</SectionLabel>
      <RowCard>
        {edition && (
          <ListRow
            icon="eye-off-outline"
            title={t('people.hidden.title')}
            onPress={() => navigation.navigate('Hidden')}
          />
        )}
        <ListRow
          icon="ban-outline"
          title={t('blocks.title')}
          onPress={() => navigation.navigate('Blocked')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('profile.data.title')}
          onPress={() => navigation.navigate('YourData')}
        />
      </RowCard>

      <SectionLabel>{t('profile.account')}</SectionLabel>
      <RowCard>
        {edition && <LeaveEditionRow edition={edition} />}
        <SignOutRow email={me.email} />
        <ListRow
          danger
          icon="trash-outline"
          title={t('profile.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowCard>
    </>
  );
}
