package main

import (
	"bufio"
	"context"
	"errors"
	"flag"
	"fmt"
	"io"

	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"

	"wanza.et/server/internal/account"
)

var errCreateAdminUsage = errors.New("usage: wanza create-admin --phone PHONE --email EMAIL --name NAME, with the password on stdin")

func createAdmin(ctx context.Context, args []string, stdin io.Reader) error {
	input, err := readAdminInput(args, stdin)
	if err != nil {
		return err
	}
	database, err := connectDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Pool.Close()
	if err := database.CheckMigrations(ctx); err != nil {
		return err
	}
	accounts := &account.Service{DB: database, Clock: clockwork.NewRealClock(), BcryptCost: bcrypt.DefaultCost}
	if err := accounts.CreateAdmin(ctx, input); err != nil {
		return fmt.Errorf("create admin: %w", err)
	}
	fmt.Println("Created the admin account. Sign in with its phone and password.")
	return nil
}

// readAdminInput takes the password from the first line of stdin, because other users can read a process's arguments.
func readAdminInput(args []string, stdin io.Reader) (account.AdminInput, error) {
	var input account.AdminInput
	flags := flag.NewFlagSet("create-admin", flag.ContinueOnError)
	flags.StringVar(&input.Phone, "phone", "", "phone number to sign in with")
	flags.StringVar(&input.Email, "email", "", "email address for reset codes")
	flags.StringVar(&input.FullName, "name", "", "full name")
	if err := flags.Parse(args); err != nil || flags.NArg() > 0 || input.Phone == "" || input.Email == "" || input.FullName == "" {
		return account.AdminInput{}, errCreateAdminUsage
	}
	scanner := bufio.NewScanner(stdin)
	if !scanner.Scan() {
		return account.AdminInput{}, errors.Join(errCreateAdminUsage, scanner.Err())
	}
	input.Password = scanner.Text()
	return input, nil
}
