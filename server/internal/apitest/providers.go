package apitest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/geo"
	"wanza.et/server/internal/searchindex"
)

// DefaultPosition is where CreateProvider puts a provider: central Addis Ababa.
var DefaultPosition = geo.Point{Lat: 9.02, Lng: 38.75}

// Provider is a provider and its signed-in owner, whose Phone is also the provider's.
type Provider struct {
	*User
	ProviderID  uuid.UUID
	ScheduleID  uuid.UUID
	Category    api.Category
	Name        string
	Position    geo.Point
	City        string
	Status      api.VerificationStatus
	HomeService bool
	Specialties []api.Specialty
}

// ProviderOption overrides a default of CreateProvider.
type ProviderOption func(*Provider)

// WithName sets the business name.
func WithName(name string) ProviderOption {
	return func(p *Provider) { p.Name = name }
}

// WithPosition sets the provider's position.
func WithPosition(lat, lng float64) ProviderOption {
	return func(p *Provider) { p.Position = geo.Point{Lat: lat, Lng: lng} }
}

// WithCity sets the provider's city.
func WithCity(city string) ProviderOption {
	return func(p *Provider) { p.City = city }
}

// WithStatus sets the provider's verification status.
func WithStatus(status api.VerificationStatus) ProviderOption {
	return func(p *Provider) { p.Status = status }
}

// WithHomeService makes the provider offer home service.
func WithHomeService() ProviderOption {
	return func(p *Provider) { p.HomeService = true }
}

// WithSpecialties sets the provider's specialties.
func WithSpecialties(specialties ...api.Specialty) ProviderOption {
	return func(p *Provider) { p.Specialties = specialties }
}

// CreateProvider inserts a verified provider at DefaultPosition, with a default schedule that has no hours.
func (s *Server) CreateProvider(category api.Category, options ...ProviderOption) *Provider {
	s.t.Helper()
	owner := s.CreateUser(api.RoleProvider)
	p := &Provider{
		User:        owner,
		ProviderID:  uuid.New(),
		ScheduleID:  uuid.New(),
		Category:    category,
		Name:        "Business of " + owner.FullName,
		Position:    DefaultPosition,
		City:        "Addis Ababa",
		Status:      api.VerificationStatusVerified,
		Specialties: []api.Specialty{},
	}
	for _, applyOption := range options {
		applyOption(p)
	}
	s.ExecSQL(`INSERT INTO providers (id, owner_user_id, category, name, license_no, lat, lng, city, address_text,
			phone, home_service, specialties, status, submitted_at)
		VALUES ($1, $2, $3, $4, 'LIC-1001', $5, $6, $7, 'Churchill Avenue', $8, $9, $10, $11, $12)`,
		p.ProviderID, p.UserID, p.Category, p.Name, p.Position.Lat, p.Position.Lng, p.City,
		p.Phone, p.HomeService, p.Specialties, p.Status, s.Clock.Now())
	s.ExecSQL(`INSERT INTO schedules (id, provider_id, is_default, created_at) VALUES ($1, $2, true, $3)`,
		p.ScheduleID, p.ProviderID, s.Clock.Now())
	require.NoError(s.t, searchindex.RefreshProvider(s.t.Context(), s.DB.Queries, p.ProviderID))
	return p
}
