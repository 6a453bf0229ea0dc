import { createContext } from 'react';

/** The message whose HTML is being drawn, for the renderers of its elements. */
export const MessageContext = createContext(null);
