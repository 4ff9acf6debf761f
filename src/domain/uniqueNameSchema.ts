import {buildNameSchema} from './fieldSchemas';

type UniqueNameOptions = {
  rows: {name: string}[];
  /** The stored name of the row that is being edited, which stays valid. */
  currentName: string | undefined;
  missingMessage: string;
};

/** Refuses the name of one of `rows`, in any letter case. */
export const buildUniqueNameSchema = ({
  rows,
  currentName = '',
  missingMessage,
}: UniqueNameOptions) => {
  const takenNames = new Set(rows.map(row => row.name.toLowerCase()));
  takenNames.delete(currentName.toLowerCase());
  return buildNameSchema(missingMessage).refine(
    name => !takenNames.has(name.toLowerCase()),
    'You already have one with this name',
  );
};
