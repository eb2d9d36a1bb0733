import { useData } from '../../components/appContext.js';
import { iconOf } from '../../components/profileIcons.js';

export const useProfileOptions = () =>
  useData('profiles').map((profile) => ({
    value: profile.id,
    title: profile.name,
    icon: iconOf(profile),
  }));
