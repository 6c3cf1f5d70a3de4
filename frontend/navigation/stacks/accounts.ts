import { DeleteAccountScreen } from '@/screens/accounts/delete-account-screen';
import { EditProfileScreen } from '@/screens/accounts/edit-profile-screen';
import { ProfileScreen } from '@/screens/accounts/profile-screen';
import { YourDataScreen } from '@/screens/accounts/your-data-screen';
import { CreateEditionScreen } from '@/screens/editions/create-edition-screen';
import { MyEventsScreen } from '@/screens/editions/my-events-screen';

export const accountScreens = {
  anywhere: {
    MyEvents: MyEventsScreen,
    CreateEdition: CreateEditionScreen,
    MyProfile: ProfileScreen,
    EditProfile: EditProfileScreen,
    YourData: YourDataScreen,
    DeleteAccount: DeleteAccountScreen,
  },
};
