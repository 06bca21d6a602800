// The one part of the web app that is fetched later. A second part would push what the two share into the first load.
export { ConfirmOrder } from '@/screens/guest/ConfirmOrder';
export { Door } from '@/screens/guest/Door';
export { Demo } from '@/screens/guest/Demo';

export { Verify } from '@/screens/auth/Verify';
export { Invite } from '@/screens/auth/Invite';

export { Home } from '@/screens/account/Home';
export { Settings } from '@/screens/account/Settings';
export { NotificationSettings } from '@/screens/account/NotificationSettings';
export { Inbox } from '@/screens/account/Inbox';
export { Devices } from '@/screens/account/Devices';
export { ChangePassword } from '@/screens/account/ChangePassword';
export { ChangeEmail } from '@/screens/account/ChangeEmail';
export { DeleteAccount } from '@/screens/account/DeleteAccount';

export { Passport } from '@/screens/fighter/Passport';
export { Registrations } from '@/screens/fighter/Registrations';
export { RegistrationDetail } from '@/screens/fighter/RegistrationDetail';
export { FighterMatches } from '@/screens/fighter/FighterMatches';
export { FighterBout } from '@/screens/fighter/FighterBout';
export { Records } from '@/screens/fighter/Records';
export { FighterProfile } from '@/screens/fighter/FighterProfile';

export { GymHome } from '@/screens/gym/GymHome';
export { Roster } from '@/screens/gym/Roster';
export { Entries } from '@/screens/gym/Entries';
export { EnterFighters } from '@/screens/gym/EnterFighters';
export { EntryDetail } from '@/screens/gym/EntryDetail';
export { GymMatches } from '@/screens/gym/GymMatches';
export { GymBout } from '@/screens/gym/GymBout';
export { FightersWanted } from '@/screens/gym/FightersWanted';
export { Commission } from '@/screens/gym/Commission';
export { Managers } from '@/screens/gym/Managers';
export { GymProfile } from '@/screens/gym/GymProfile';

export { Galas } from '@/screens/promoter/Galas';
export { GalaEdit } from '@/screens/promoter/GalaEdit';
export { Boxes } from '@/screens/promoter/Boxes';
export { BoxOffice } from '@/screens/promoter/BoxOffice';
export { Reports } from '@/screens/promoter/Reports';
export { Downloads } from '@/screens/promoter/Downloads';
export { Matchmakers } from '@/screens/promoter/Matchmakers';
export { Orders } from '@/screens/promoter/Orders';
export { Holds } from '@/screens/promoter/Holds';
export { OrderDetail } from '@/screens/promoter/OrderDetail';
export { ScannerCode } from '@/screens/promoter/ScannerCode';
export { Statements } from '@/screens/promoter/Statements';
export { Team } from '@/screens/promoter/Team';
export { Owed } from '@/screens/promoter/Owed';
export { PromoterProfile } from '@/screens/promoter/PromoterProfile';

export { Boards } from '@/screens/matchmaker/Boards';
export { Board } from '@/screens/matchmaker/Board';
export { RegistrationEdit } from '@/screens/matchmaker/RegistrationEdit';
export { MatchEdit } from '@/screens/matchmaker/MatchEdit';

export { Operator } from '@/screens/operator/Operator';
