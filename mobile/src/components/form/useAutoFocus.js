/** The props of a text box that takes the focus as its form opens, if it `isWanted` to. `attach` gets the box. */
export const useAutoFocus = (isWanted, attach) => ({ ref: attach, autoFocus: isWanted });
