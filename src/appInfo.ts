import {privacyPolicyUrl} from '../app.json';
import {version} from '../package.json';

export const APP_VERSION: string = version;

/** Empty until a policy is published. */
export const PRIVACY_POLICY_URL: string = privacyPolicyUrl;
