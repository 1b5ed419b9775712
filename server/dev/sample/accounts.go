package sample

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/png"
	"time"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/upload"
)

// dev/README.md at the repository's root lists the logins that these values give.
const password = "wanza-dev"

var phonePrefixByRole = map[api.Role]string{
	api.RoleClient:   "+2519110000",
	api.RoleProvider: "+2519220000",
	api.RoleDriver:   "+2519330000",
	api.RoleAdmin:    "+2519440000",
}

func formatPhone(role api.Role, index int) string {
	return fmt.Sprintf("%s%02d", phonePrefixByRole[role], index+1)
}

func (s *seeder) createUser(ctx context.Context, role api.Role, index int, fullName string) auth.Principal {
	userID := uuid.New()
	lo.Must0(s.DB.InsertAccount(ctx, db.InsertAccountParams{
		ID: userID, Phone: formatPhone(role, index), Email: fmt.Sprintf("%s%d@example.com", role, index+1),
		FullName: fullName, PasswordHash: s.passwordHash, Role: role, Language: api.LanguageEn, CreatedAt: s.clock.Now(),
	}))
	return auth.Principal{UserID: userID, Role: role}
}

func (s *seeder) createAdmin(ctx context.Context) {
	s.adminID = s.createUser(ctx, api.RoleAdmin, 0, "Meron Haile").UserID
}

func (s *seeder) createClients(ctx context.Context) []auth.Principal {
	clients := lo.Map([]string{"Hana Tesfaye", "Marta Assefa", "Kebede Worku"}, func(name string, index int) auth.Principal {
		return s.createUser(ctx, api.RoleClient, index, name)
	})
	birthDate := types.Date{Time: time.Date(2020, time.June, 14, 0, 0, 0, 0, time.UTC)}
	lo.Must(s.Accounts.CreateFamilyMember(ctx, clients[0].UserID,
		api.FamilyMemberInput{Name: "Naol", BirthDate: birthDate, Sex: api.SexMale}, nil))
	lo.Must(s.Accounts.CreateAddress(ctx, clients[0].UserID,
		api.AddressInput{Label: "Home", Text: "Gerji, behind the school", Lat: 8.985, Lng: 38.823, Area: new("Bole, Addis Ababa")}, nil))
	return clients
}

// uploadLicense stores a drawn page and returns its URL.
func (s *seeder) uploadLicense(ctx context.Context, userID uuid.UUID) string {
	page := imaging.New(300, 400, color.RGBA{R: 251, G: 248, B: 241, A: 255})
	for lineIndex, width := range []int{120, 220, 220, 180, 220, 140} {
		page = imaging.Paste(page, imaging.New(width, 10, color.Gray{Y: 150}), image.Pt(40, 60+lineIndex*45))
	}
	var content bytes.Buffer
	lo.Must0(png.Encode(&content, page))
	input := upload.Input{Purpose: api.UploadPurposeLicense, FileName: "license.png", Content: content.Bytes()}
	return lo.Must(s.Uploads.Create(ctx, userID, input, nil)).URL
}
