/** Something that the developer can put right. It is printed as it stands, without a stack. */
export class SetupProblem extends Error {}
