import type { UserContext } from '../dependencies.ts';
import { writeRecord } from '../sync/runWrite.ts';
import { homeLocationCollection } from './collections.ts';
import { roundCoordinates } from './coordinates.ts';
import type { HomeLocation, HomeLocationInput } from './schemas.ts';

// About 1 km. The app rounds as well; this keeps any other client from storing an exact address.
const HOME_STEPS_PER_DEGREE = 100;

function writeHomeLocation(
  context: UserContext,
  fields: Pick<HomeLocation, 'lat' | 'lon' | 'town' | 'deleted'>,
): Promise<HomeLocation> {
  const { userId } = context;
  return writeRecord(context, homeLocationCollection, [userId], (write) =>
    write.upsert(homeLocationCollection, { ...fields, id: userId, scopeId: userId }),
  );
}

export function setHomeLocation(context: UserContext, input: HomeLocationInput): Promise<HomeLocation> {
  const coordinates = roundCoordinates(input, HOME_STEPS_PER_DEGREE);
  return writeHomeLocation(context, { ...coordinates, town: input.town ?? null, deleted: false });
}

export function deleteHomeLocation(context: UserContext): Promise<HomeLocation> {
  return writeHomeLocation(context, { lat: null, lon: null, town: null, deleted: true });
}
