package booking

import (
	"context"

	"wanza.et/server/internal/postgres"
)

func (s *Service) prepareAmbulance(context.Context, *postgres.Tx, *draft) error {
	return nil
}

func (s *Service) startAmbulanceRide(context.Context, *postgres.Tx, *record, *draft) error {
	return nil
}
