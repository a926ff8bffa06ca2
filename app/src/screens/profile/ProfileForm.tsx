import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { TEXT_LIMITS } from '@reefcall/core/limits';
import type { Profile } from '@reefcall/core/users/user';
import { profileDetailsSchema, type ProfileDetails } from '@reefcall/core/users/userSchemas';
import { pick } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '../../components/form/FormTextField';
import { FormScreen } from '../../components/ui/FormScreen';
import { Notice } from '../../components/ui/Notice';
import { UploadProgress } from '../../components/UploadProgress';
import { useFeedback } from '../../hooks/useFeedback';
import { useSaveProfile, type AvatarChange } from '../../hooks/useSaveProfile';
import { AvatarField } from './AvatarField';

interface ProfileFormProps {
  profile: Profile;
}

export function ProfileForm({ profile }: ProfileFormProps): ReactElement {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { saveProfile, uploadProgress } = useSaveProfile(profile.id);
  const [avatarChange, setAvatarChange] = useState<AvatarChange>({ type: 'keep' });
  const form = useForm({
    resolver: zodResolver(profileDetailsSchema),
    defaultValues: pick(profile, ['displayName', 'certification', 'bio']),
  });

  async function submitProfile(details: ProfileDetails): Promise<void> {
    await saveProfile(details, avatarChange);
    showSuccess('Profile saved');
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Edit profile"
      form={form}
      submitLabel="Save profile"
      onSubmit={submitProfile}
      hasUnsavedChanges={form.formState.isDirty || avatarChange.type !== 'keep'}
      status={<UploadProgress progress={uploadProgress} />}
    >
      <AvatarField profile={profile} change={avatarChange} onChange={setAvatarChange} />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Display name"
        type="name"
        maxLength={TEXT_LIMITS.displayName.max}
      />
      <FormTextField
        control={form.control}
        name="certification"
        label="Certification (optional)"
        type="name"
        placeholder="Advanced Open Water"
        hint="Shown as self-stated. Reefcall doesn’t verify it."
        maxLength={TEXT_LIMITS.certification.max}
      />
      <FormTextField
        control={form.control}
        name="bio"
        label="Bio (optional)"
        type="multiline"
        maxLength={TEXT_LIMITS.bio.max}
      />
      <Notice icon="earth" message="Anyone can see your profile. Your e-mail address stays private." />
    </FormScreen>
  );
}
