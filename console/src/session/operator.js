import { createContext, useContext } from 'react';

export const OperatorContext = createContext(null);

/** Who is signed in: `{ id, email, testGateway, rules }`. */
export const useOperator = () => useContext(OperatorContext);
