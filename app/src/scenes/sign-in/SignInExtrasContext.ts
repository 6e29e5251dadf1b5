import {createContext, type ComponentType} from 'react';

/** Optional content that an entry point adds below the sign-in form. */
export const SignInExtrasContext = createContext<{SignInExtras?: ComponentType}>({});
