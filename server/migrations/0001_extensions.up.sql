CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS cube;

-- earth_point returns a position as a 3-D point in metres, so that <-> is the chord distance.
-- earthdistance's ll_to_earth is not used: in a generated column it makes dumps fail to restore.
-- Adding a full turn absorbs a value such as 5e-324, for which PostgreSQL raises an underflow error.
CREATE FUNCTION earth_point(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN lat IS NOT NULL AND lng IS NOT NULL THEN cube(ARRAY[
    6371000 * cos(radians(lat + 360)) * cos(radians(lng + 360)),
    6371000 * cos(radians(lat + 360)) * sin(radians(lng + 360)),
    6371000 * sin(radians(lat + 360))
]) END;
