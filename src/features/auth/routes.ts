import type {Routes} from '@/navigation/routes';
import {CodeScreen} from './screens/CodeScreen';
import {ShopSetupScreen} from './screens/ShopSetupScreen';
import {SignInScreen} from './screens/SignInScreen';

export const signInRoutes: Routes = {
  SignIn: {component: SignInScreen},
  Code: {component: CodeScreen},
};

export const setupRoutes: Routes = {
  ShopSetup: {component: ShopSetupScreen},
};
