import {AdminGuard} from './AdminGuard';
import {AdminHomeScreen} from './AdminHomeScreen';
import {AuditLogScreen} from './audit/AuditLogScreen';
import {CategoryFormScreen} from './categories/CategoryFormScreen';
import {CategoryListScreen} from './categories/CategoryListScreen';
import {CategoryOrderScreen} from './categories/CategoryOrderScreen';
import {CompetitionDetailScreen} from './competitions/CompetitionDetailScreen';
import {CompetitionFormScreen} from './competitions/CompetitionFormScreen';
import {CompetitionListScreen} from './competitions/CompetitionListScreen';
import {SponsorFormScreen} from './competitions/SponsorFormScreen';
import {ModerationQueueScreen} from './moderation/ModerationQueueScreen';
import {OrganisationListScreen} from './organisations/OrganisationListScreen';
import {OrganisationReviewScreen} from './organisations/OrganisationReviewScreen';
import {UserDetailScreen} from './users/UserDetailScreen';
import {UserSearchScreen} from './users/UserSearchScreen';

const SCREENS = {
  Admin: AdminHomeScreen,
  AuditLog: AuditLogScreen,
  AdminOrganisations: OrganisationListScreen,
  AdminOrganisation: OrganisationReviewScreen,
  ModerationQueue: ModerationQueueScreen,
  AdminUsers: UserSearchScreen,
  AdminUser: UserDetailScreen,
  AdminCategories: CategoryListScreen,
  CategoryForm: CategoryFormScreen,
  CategoryOrder: CategoryOrderScreen,
  AdminCompetitions: CompetitionListScreen,
  AdminCompetition: CompetitionDetailScreen,
  CompetitionForm: CompetitionFormScreen,
  SponsorForm: SponsorFormScreen,
};

const renderLayout = ({children}) => <AdminGuard>{children}</AdminGuard>;

export const adminRoutes = Object.entries(SCREENS).map(([name, component]) => ({
  name,
  component,
  layout: renderLayout,
}));
