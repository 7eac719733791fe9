import './src/core/config/zod-setup';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { handBackSignIn } from './src/core/auth/sign-in-return';

if (!handBackSignIn()) registerRootComponent(App);
