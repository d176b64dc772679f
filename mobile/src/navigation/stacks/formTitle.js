export const formTitle = (noun) => (params) => `${params?.id ? 'Edit' : 'New'} ${noun}`;
